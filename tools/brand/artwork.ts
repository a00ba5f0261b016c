/** The single vector source of every icon, on Android's 108 x 108 adaptive icon grid. */

export const ICON_GRID_SIZE = 108;

/** A weather vane on a summit. It lies inside the 66-unit safe circle of an adaptive icon. */
const VANE_PATHS = {
  rooster:
    "M52.7 55V50Q46.5 49 45 43Q42 42.5 40.5 46.5Q38 41.5 42 38.5Q39 37.5 36.5 40Q37 31.5 44.5 31.5Q50.5 32 51.5 40Q55 41.5 56.5 38L57.5 33.5Q55 31 57.3 30Q57.8 27.3 60 28.8Q62.3 27.3 62.8 30Q64.8 30.8 63.5 33L67 34.8L63.7 35.8Q65.3 38.8 63.2 39.2Q65.5 48 55.3 50V55Z",
  arrow: "M77 56L66 50.5L68 54.5H43.5L39.5 51H31L35 56L31 61H39.5L43.5 57.5H68L66 61.5Z",
  mast: "M52.7 54H55.3V70H52.7Z",
};
const SUMMIT_PATH = "M54 64.5L62 73.5L65 71.5L72 80H36L42.5 72L45.5 74Z";

/** The one-color mark, as path data. */
export const MARK_PATHS = [...Object.values(VANE_PATHS), SUMMIT_PATH];

/** The square that tightly contains the mark. */
export const MARK_BOUNDS = { x: 25, y: 25, size: 58 };

const SILHOUETTE = "#1D1450";

export function createPathElements(paths: readonly string[], color: string): string {
  return paths.map((path) => `<path d="${path}" fill="${color}"/>`).join("");
}

/** The dusk sky, the sun and the distant range. */
export const BACKGROUND = `
  <linearGradient id="sky" x1="0" y1="0.12" x2="0" y2="0.76">
    <stop stop-color="#4334A6"/><stop offset="0.25" stop-color="#5443B8"/>
    <stop offset="0.72" stop-color="#B55CB0"/><stop offset="1" stop-color="#F88A7C"/>
  </linearGradient>
  <linearGradient id="sun" x1="0" y1="0" x2="0" y2="1">
    <stop stop-color="#FFE3AC"/><stop offset="0.55" stop-color="#FFB872"/>
    <stop offset="1" stop-color="#FF8F66"/>
  </linearGradient>
  <rect width="108" height="108" fill="url(#sky)"/>
  <circle cx="54" cy="52" r="27.5" fill="url(#sun)"/>
  <path d="M0 76L12 68L17 71L28 62L44 76H64L81 63L91 71L96 68L108 76V108H0Z" fill="#7550BE"/>
  <path d="M28 62L44 76L30 84L26 73L29.5 69ZM81 63L91 71L96 68L108 76V90L84 82L79.5 72L82.5 68.5Z" fill="#5443B8"/>`;

/** The vane and the near summit, which extends to the edges of the grid. */
export const FOREGROUND = `
  ${createPathElements(Object.values(VANE_PATHS), SILHOUETTE)}
  <path d="M54 64.5L62 73.5L65 71.5L78 83L108 96V108H0V96L31 82.5L42.5 72L45.5 74Z" fill="${SILHOUETTE}"/>
  <path d="M53.7 68L51.5 75L55 80L47 92L50 108H0V98L32 84.5L42.5 74.8L45.7 76.8Z" fill="#34277F"/>`;
