const TOOTH =
  'M320 96c-34-30-104-26-104 46 0 44 24 62 30 108 5 40 38 42 46 4 5-26 12-44 28-44s23 18 28 44c8 38 41 36 46-4 6-46 30-64 30-108 0-72-70-76-104-46z';

const shades = ['#d9c496', '#e5d5b0', '#efe4c9', '#f7f1e1', '#fff'];

const drawings = {
  tooth: `<path d="${TOOTH}" fill="#fff" stroke="#1f6b5c" stroke-width="6"/>`,
  office: `<rect y="290" width="640" height="70" fill="#a9cfb8"/>
    <rect x="150" y="120" width="340" height="176" fill="#fff"/>
    <path d="M130 124l190-62 190 62z" fill="#35524b"/><path d="M262 186h116l14 28H248z" fill="#1f6b5c"/>
    <path d="M292 214h56v82h-56zM176 190h56v60h-56zM408 190h56v60h-56z" fill="#b9d9e6"/>
    <path d="M556 230h10v66h-10z" fill="#7a5c3e"/><circle cx="561" cy="200" r="46" fill="#5d9c78"/>`,
  chair: `<rect x="400" y="50" width="170" height="140" rx="8" fill="#a9cfb8" stroke="#fff" stroke-width="10"/>
    <g fill="none" stroke-linecap="round" stroke-linejoin="round">
    <path d="M270 240v66m-60 0h120M90 306V70h130" stroke="#7b8d89" stroke-width="14"/>
    <path d="M160 160l70 70h110l70 40" stroke="#1f6b5c" stroke-width="36"/></g>
    <circle cx="226" cy="78" r="22" fill="#f3d27a"/>`,
  brush: `<rect x="100" y="200" width="440" height="28" rx="14" fill="#1f6b5c"/>
    <path d="M414 178h112" stroke="#fff" stroke-width="44" stroke-dasharray="10 4"/>
    <path d="M420 142q24-20 50 0t50-6" fill="none" stroke="#7ab8d6" stroke-width="22" stroke-linecap="round"/>`,
  shades: shades
    .map(
      (fill, i) =>
        `<path transform="translate(${i * 110 - 34} 104) scale(.42)" d="${TOOTH}" fill="${fill}"/>`,
    )
    .join(''),
};

export type Picture = keyof typeof drawings;

export const picturePath = (picture: string) => `/images/${picture}.svg`;

export const pictureFiles = Object.entries(drawings).map(([picture, drawing]) => ({
  path: picturePath(picture),
  svg: `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 640 360"><rect width="640" height="360" fill="#d7e9e3"/>${drawing}</svg>`,
}));
