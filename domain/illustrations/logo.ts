/** Returns the Riffle mark: a fish whose body is cut into three bands by two lines of current. */
export function renderLogoSvg(): string {
  return `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 100 100">
<defs>
<linearGradient id="logo-fill" gradientUnits="userSpaceOnUse" x1="92" y1="36" x2="6" y2="66"><stop offset="0" stop-color="#3DF5CE"/><stop offset="0.55" stop-color="#00D4AA"/><stop offset="1" stop-color="#4DA3FF"/></linearGradient>
</defs>
<g fill="url(#logo-fill)" transform="rotate(-14 50 50)">
<path d="M26 46C36 32 50 25 66 27C63 31 61.5 35 60.5 39C49 35 40 46 26 46Z"/>
<path d="M4 30C13 33 20 41 23 49.5C39 51 48 38.5 60 43C59.5 47 59.5 51 60 55C48 51 39 60 22.5 55C19 62 12 68 4 70C10 58 10 42 4 30Z"/>
<path d="M31 60C43 61 50 55 60.7 59C61.7 64 63.5 69 66 73C52 75 40 69 31 60Z"/>
<path fill-rule="evenodd" d="M70 28C82 31 91 39 97 50C91 61 82 69 70 72C61 58 61 42 70 28ZM80 41.5a3.6 3.6 0 1 0 0.01 0Z"/>
</g>
</svg>`;
}
