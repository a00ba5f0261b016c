/** The single vector source of every icon, on Android's 108 x 108 adaptive icon grid. */

export const ICON_GRID_SIZE = 108;

/** A weather vane on a summit. It lies inside the 66-unit safe circle of an adaptive icon. */
const VANE_PATHS = {
  arrow: "M79 47L65 39.5L67.5 45.2H45L39 39.5H29.5L34.5 47L29.5 54.5H39L45 48.8H67.5L65 54.5Z",
  mast: "M52.2 35H55.8V70H52.2Z",
  finial: "M54 26.5L58 33.5L54 38L50 33.5Z",
  hub: "M49.5 47a4.5 4.5 0 1 0 9 0a4.5 4.5 0 1 0 -9 0Z",
};
const SUMMIT_PATH = "M54 62L63 72.5L66 70L74 79H34L41.5 70.5L44.5 73Z";

/** The one-color mark, as path data. */
export const MARK_PATHS = [...Object.values(VANE_PATHS), SUMMIT_PATH];

/** The square that tightly contains the mark. */
export const MARK_BOUNDS = { x: 25, y: 24, size: 58 };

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
  <circle cx="54" cy="52" r="34" fill="#FFB872" opacity="0.16"/>
  <circle cx="54" cy="52" r="28.5" fill="url(#sun)"/>
  <path d="M0 76L12 68L17 71L28 62L44 76H64L81 63L91 71L96 68L108 76V108H0Z" fill="#7550BE"/>
  <path d="M28 62L44 76L30 84L26 73L29.5 69ZM81 63L91 71L96 68L108 76V90L84 82L79.5 72L82.5 68.5Z" fill="#5443B8"/>`;

/** The vane and the near summit, which extends to the edges of the grid. */
export const FOREGROUND = `
  ${createPathElements(Object.values(VANE_PATHS), SILHOUETTE)}
  <path d="M54 62L63 72.5L66 70L78 82L108 96V108H0V96L31 81.5L41.5 70.5L44.5 73Z" fill="${SILHOUETTE}"/>
  <path d="M54 65.5L51.5 74L55 79L47 92L50 108H0V98L32 83.5L41.5 73.5L44.5 76Z" fill="#34277F"/>`;
