const ID_ALPHABET = "ABCDEFGHIJKLMNOPQRSTUVWXYZabcdefghijklmnopqrstuvwxyz0123456789";
const ID_LENGTH = 16;

/**
 * Returns a random ID that is safe in a file name and in a route. Redux Toolkit's `nanoid` would
 * load that whole library into the headless task.
 */
export function createId(): string {
  let id = "";
  while (id.length < ID_LENGTH)
    id += ID_ALPHABET.charAt(Math.floor(Math.random() * ID_ALPHABET.length));
  return id;
}
