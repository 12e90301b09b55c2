import sharp from 'sharp';

export const FIGURE_SIZE = { width: 600, height: 800 };

/** A drawn mannequin, which stands in for a photograph. */
export function drawFigure(pose: string, waist: number): Promise<Buffer> {
  const [chest, legs] = pose === 'side' ? [46, 4] : [78, 38];
  const middle = pose === 'side' ? waist * 0.72 : waist;
  const arms =
    pose === 'side' ? 'M0 235 6 335 18 430' : 'M-84 228-112 330-120 430M84 228 112 330 120 430';
  return sharp(
    Buffer.from(`<svg xmlns="http://www.w3.org/2000/svg" viewBox="-300 0 600 800" stroke-linecap="round" stroke-linejoin="round">
      <path d="M-300 0h600v800h-600z" fill="#E4E0D8"/><path d="M-300 680h600v120h-600z" fill="#C9BBA5"/>
      <ellipse cy="748" rx="130" ry="16" fill="#B3A48D"/>
      <path d="M${-legs} 470V720M${legs} 470V720M0 160v50" stroke="#C99672" stroke-width="50"/>
      <ellipse cy="124" rx="46" ry="56" fill="${pose === 'back' ? '#4A3628' : '#C99672'}"/>
      <path d="M-48 120a48 56 0 0 1 96 0q-48-44-96 0" fill="#4A3628"/>
      <path d="M${-chest} 215Q0 190 ${chest} 215C${chest} 300 ${middle} 320 ${middle} 360L${chest - 8} 420H${8 - chest}L${-middle} 360C${-middle} 320 ${-chest} 300 ${-chest} 215" fill="#0B7A55"/>
      <path d="M${8 - chest} 420H${chest - 8}l4 120H${4 - chest}z" fill="#27313B"/>
      <path d="${arms}" fill="none" stroke="#C99672" stroke-width="36"/>
    </svg>`),
  )
    .resize(FIGURE_SIZE)
    .jpeg()
    .toBuffer();
}
