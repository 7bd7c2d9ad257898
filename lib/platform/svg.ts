export { Circle, Path, Rect, Svg, Text as SvgText } from 'react-native-svg';
