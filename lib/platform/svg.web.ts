// The browser's own elements. react-native-svg wraps each in a class and converts its props, which a board
// of a thousand shapes feels.
export const Svg = 'svg';
export const Circle = 'circle';
export const Path = 'path';
export const Rect = 'rect';
export const SvgText = 'text';
