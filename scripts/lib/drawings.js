// The project's own pictures, as SVG: the icon's flower, and meadow flowers for the stand-in, tests and docs.

const range = (count) => Array.from({ length: count }, (_, index) => index);

function petals({ count, length, width, turn = 0, attributes }) {
  const shape = `M0 0C${-width} ${-length * 0.35} ${-width} ${-length} 0 ${-length}S${width} ${-length * 0.35} 0 0Z`;
  return range(count)
    .map((index) => `<path d="${shape}" transform="rotate(${turn + (360 * index) / count})" ${attributes}/>`)
    .join('');
}

/** A white five-petalled flower whose radius is `share` of the square's side. */
function iconSvg({ share, background = 'none', corner = 0 }) {
  return `<svg xmlns="http://www.w3.org/2000/svg" viewBox="-50 -50 100 100">
    <mask id="eye"><circle r="120" fill="#fff"/><circle r="27"/></mask>
    <rect x="-50" y="-50" width="100" height="100" rx="${corner}" fill="${background}"/>
    <g transform="translate(0 ${share * 5}) scale(${share})">
      <g mask="url(#eye)">${petals({ count: 5, length: 100, width: 45, attributes: 'fill="#fff"' })}</g>
      <circle r="19" fill="#ed8a34"/>
    </g></svg>`;
}

const FLOWERS = {
  violet: { count: 5, width: 50, outer: '#7b45d6', inner: '#e3d4ff', eye: '#ffc933', eyeSize: 9 },
  poppy: { count: 4, width: 105, outer: '#e8321f', inner: '#7c0d12', eye: '#26301c', eyeSize: 17 },
  daisy: { count: 21, width: 14, outer: '#ffffff', inner: '#dfe3d2', eye: '#f6b911', eyeSize: 26 },
  buttercup: { count: 5, width: 66, outer: '#ffd91a', inner: '#e39a00', eye: '#a9b52a', eyeSize: 16 },
  chicory: { count: 16, width: 17, outer: '#7fa6f5', inner: '#d5e0ff', eye: '#3f4fb5', eyeSize: 12 },
  dogRose: { count: 5, width: 72, outer: '#f59bbd', inner: '#fff6f2', eye: '#f2c53d', eyeSize: 19 },
};

/** A flower in a meadow, in a 4:3 frame. */
function flowerSvg({ count, width, outer, inner, eye, eyeSize }) {
  const lights = range(26).map(
    (index) =>
      `<circle cx="${(index * 151) % 400}" cy="${(index * 89) % 300}" r="${14 + ((index * 7) % 26)}"
        fill="${['#b9d97a', '#24502a', '#6fa84a', outer][index % 4]}" opacity="0.4"/>`,
  );
  const stamens = range(40).map(
    (index) =>
      `<circle cx="${eyeSize * Math.sqrt(index / 44)}" r="1.1" transform="rotate(${index * 137.5})"/>`,
  );
  const petal = 'fill="url(#petal)" stroke="#000" stroke-opacity="0.14" stroke-width="0.7"';
  return `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 400 300" preserveAspectRatio="xMidYMid slice">
    <linearGradient id="meadow" x2="0" y2="1"><stop stop-color="#86b657"/><stop offset="1" stop-color="#23492a"/></linearGradient>
    <radialGradient id="petal" gradientUnits="userSpaceOnUse" cx="0" cy="0" r="100">
      <stop offset="0.15" stop-color="${inner}"/><stop offset="0.55" stop-color="${outer}"/></radialGradient>
    <filter id="far"><feGaussianBlur stdDeviation="7"/></filter>
    <rect width="400" height="300" fill="url(#meadow)"/><g filter="url(#far)">${lights.join('')}</g>
    <path d="M200 130q14 90-4 175" fill="none" stroke="#7dbb4c" stroke-width="6"/>
    <path d="M200 285q30-58 88-48-22 56-88 48M202 272q-34-44-80-28 26 42 80 28" fill="#64a843"/>
    <g transform="translate(200 130) scale(0.92)">${petals({ count, length: 100, width, turn: 14, attributes: petal })}
      <circle r="${eyeSize}" fill="${eye}"/><g opacity="0.25">${stamens.join('')}</g></g></svg>`;
}

/** Renders an SVG on a Playwright page. Resolves to the picture's bytes. */
async function render(page, svg, { width, height = width, ...screenshot }) {
  await page.setViewportSize({ width, height });
  await page.setContent(`<style>body{margin:0}svg{display:block;width:100vw;height:100vh}</style>${svg}`);
  return page.screenshot({ omitBackground: screenshot.type !== 'jpeg', ...screenshot });
}

module.exports = { iconSvg, FLOWERS, flowerSvg, render };
