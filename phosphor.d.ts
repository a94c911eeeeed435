import 'react-native-svg';

// Phosphor's per-icon modules are TypeScript sources that pass `className` to `Svg`.
declare module 'react-native-svg' {
  interface SvgProps {
    className?: string;
  }
}
