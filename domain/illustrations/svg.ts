/** String builders for the subset of SVG that react-native-svg draws on both phones. */

/** Keys are SVG attribute names such as `stroke-width`. */
export type SvgAttributes = Readonly<Record<string, string | number>>;

/** `offset` and `opacity` range from 0 to 1. */
export type GradientStop = readonly [offset: number, color: string, opacity?: number];

const TOP_TO_BOTTOM: SvgAttributes = { x1: 0, y1: 0, x2: 0, y2: 1 };

/** Attribute values are not escaped, so they must not contain user input. */
export function createSvgElement(
  tag: string,
  attributes: SvgAttributes,
  ...children: string[]
): string {
  const attributeText = Object.entries(attributes)
    .map(([name, value]) => ` ${name}="${value}"`)
    .join('');
  return children.length === 0
    ? `<${tag}${attributeText}/>`
    : `<${tag}${attributeText}>${children.join('')}</${tag}>`;
}

export function createSvgDocument(width: number, height: number, ...children: string[]): string {
  return createSvgElement(
    'svg',
    { xmlns: 'http://www.w3.org/2000/svg', viewBox: `0 0 ${width} ${height}` },
    ...children,
  );
}

export function drawGroup(attributes: SvgAttributes, ...children: string[]): string {
  return createSvgElement('g', attributes, ...children);
}

export function drawPath(pathData: string, fill: string, attributes: SvgAttributes = {}): string {
  return createSvgElement('path', { d: pathData, fill, ...attributes });
}

/** Draws an unfilled path with round caps and joins. */
export function drawStroke(
  pathData: string,
  color: string,
  width: number,
  attributes: SvgAttributes = {},
): string {
  return drawPath(pathData, 'none', {
    stroke: color,
    'stroke-width': width,
    'stroke-linecap': 'round',
    'stroke-linejoin': 'round',
    ...attributes,
  });
}

/** Runs from the top to the bottom of the filled shape unless `geometry` sets other coordinates. */
export function defineLinearGradient(
  id: string,
  stops: readonly GradientStop[],
  geometry: SvgAttributes = TOP_TO_BOTTOM,
): string {
  const stopElements = stops.map(([offset, color, opacity = 1]) =>
    createSvgElement('stop', { offset, 'stop-color': color, 'stop-opacity': opacity }),
  );
  return createSvgElement(
    'defs',
    {},
    createSvgElement('linearGradient', { id, ...geometry }, ...stopElements),
  );
}

export function defineClipPath(id: string, pathData: string): string {
  return createSvgElement(
    'defs',
    {},
    createSvgElement('clipPath', { id }, createSvgElement('path', { d: pathData })),
  );
}

/** Prepends `prefix` to every id in `svg` and to every `url(#id)` reference. */
export function prefixSvgIds(svg: string, prefix: string): string {
  return svg.replace(/ id="|url\(#/g, (match) => match + prefix);
}
