import sharp from 'sharp';

interface PlantStyle {
  wallColor: string;
  leafColor: string;
  leafCount: number;
  leafWidth: number;
}

function drawPlant({ wallColor, leafColor, leafCount, leafWidth }: PlantStyle): string {
  const leaves = Array.from({ length: leafCount }, (_, index) => {
    const angle = -60 + (120 * index) / (leafCount - 1);
    const outline = `M0 0 Q${leafWidth} -190 0 -300 Q${-leafWidth} -190 0 0 V-280`;
    return `<path d="${outline}" transform="translate(300 560) rotate(${angle})"/>`;
  });
  return `
    <rect x="-200" y="-200" width="1000" height="1200" fill="${wallColor}"/>
    <rect x="-200" y="700" width="1000" height="300" fill="#b98b5e"/>
    <g fill="${leafColor}" stroke="#1d3b24" stroke-width="2">${leaves.join('')}</g>
    <path d="M210 550 H390 L365 720 H235 Z" fill="#c2663f"/>`;
}

const DRAWINGS = {
  monstera: drawPlant({ wallColor: '#f3dcae', leafColor: '#24603a', leafCount: 5, leafWidth: 150 }),
  spiderPlant: drawPlant({
    wallColor: '#b5d8f2',
    leafColor: '#a4cc6b',
    leafCount: 13,
    leafWidth: 30,
  }),
  palm: drawPlant({ wallColor: '#efb3cf', leafColor: '#4b8f45', leafCount: 9, leafWidth: 50 }),
  nonPlant: `
    <rect x="-200" y="-200" width="1000" height="1200" fill="#23263a"/>
    <circle cx="410" cy="420" r="60" fill="none" stroke="#4a63c8" stroke-width="26"/>
    <rect x="160" y="300" width="240" height="260" rx="30" fill="#4a63c8"/>`,
};

export type PictureName = keyof typeof DRAWINGS;

/** Returns a 600 × 800 JPEG. Each `variant` from 0 to 5 shows the subject from farther away. */
export function drawPicture(name: PictureName, variant = 0): Promise<Buffer> {
  const viewBox = [-15 * variant, -20 * variant, 600 + 30 * variant, 800 + 40 * variant].join(' ');
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="600" height="800" viewBox="${viewBox}">${DRAWINGS[name]}</svg>`;
  return sharp(Buffer.from(svg)).jpeg().toBuffer();
}
