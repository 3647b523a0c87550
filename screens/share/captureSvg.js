/** A mounted Svg as a PNG in base64. In a browser, the library's own capture turns each " of a text into '. */
export async function captureSvg(svg, { pixels }) {
  const image = new Image();
  image.src = `data:image/svg+xml,${encodeURIComponent(new XMLSerializer().serializeToString(svg.elementRef.current))}`;
  await image.decode();
  const canvas = Object.assign(document.createElement('canvas'), pixels);
  canvas.getContext('2d').drawImage(image, 0, 0, pixels.width, pixels.height);
  return canvas.toDataURL().split(',')[1];
}
