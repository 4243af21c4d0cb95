import { createSvgElement, defineLinearGradient, prefixSvgIds } from './svg';

test('closes an element without children in its opening tag', () => {
  expect(createSvgElement('circle', { r: 2 })).toBe('<circle r="2"/>');
});

test('nests children in order', () => {
  expect(createSvgElement('g', {}, '<a/>', '<b/>')).toBe('<g><a/><b/></g>');
});

test('makes a gradient stop opaque by default', () => {
  expect(defineLinearGradient('body', [[0, '#112233']])).toContain('stop-opacity="1"');
});

test('prefixes an id and its references alike', () => {
  expect(prefixSvgIds('<clipPath id="body"/><g clip-path="url(#body)"/>', 'r1-')).toBe(
    '<clipPath id="r1-body"/><g clip-path="url(#r1-body)"/>',
  );
});
