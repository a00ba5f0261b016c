/** Letters that Unicode decomposition leaves whole. */
const LATIN_EQUIVALENTS: Record<string, string> = {
  ß: "ss",
  æ: "ae",
  œ: "oe",
  ø: "o",
  đ: "d",
  ð: "d",
  þ: "th",
  ħ: "h",
  ı: "i",
  ł: "l",
  ə: "a",
};

/** Lowercase ASCII words with single spaces: "Saint-Étienne" becomes "saint etienne". */
export function toSearchKey(text: string): string {
  return text
    .normalize("NFKD")
    .toLowerCase()
    .replace(/[\u0300-\u036f'‘’ʻ`.]/g, "")
    .replace(/[^a-z0-9]/g, (character) => LATIN_EQUIVALENTS[character] ?? " ")
    .replace(/ +/g, " ")
    .trim();
}
