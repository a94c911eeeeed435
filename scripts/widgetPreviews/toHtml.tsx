import {
  Children,
  isValidElement,
  type CSSProperties,
  type ReactElement,
  type ReactNode,
} from 'react';
import {
  FlexWidget,
  OverlapWidget,
  SvgWidget,
  TextWidget,
  type FlexWidgetStyle,
  type TextWidgetStyle,
} from 'react-native-android-widget';

interface PrimitiveProps {
  style?: FlexWidgetStyle & TextWidgetStyle;
  children?: ReactNode;
  text?: string;
  maxLines?: number;
  svg?: string;
}

const CLAMPED_TEXT_STYLE: CSSProperties = {
  display: '-webkit-box',
  WebkitBoxOrient: 'vertical',
  overflow: 'hidden',
  overflowWrap: 'anywhere',
};

function toCssSize(size: FlexWidgetStyle['width']): CSSProperties['width'] {
  if (size === 'match_parent') return '100%';
  return size === 'wrap_content' ? undefined : size;
}

/** Approximates Android's layout of a widget tree, for the styles that the app's widgets use. */
export function toHtml(node: ReactNode): ReactNode {
  if (!isValidElement<PrimitiveProps>(node)) return null;
  const {
    style: { width, height, flexGap, flex, ...sharedStyle } = {},
    text,
    maxLines,
    svg = '',
  } = node.props;
  const style: CSSProperties = {
    ...sharedStyle,
    width: toCssSize(width),
    height: toCssSize(height),
    gap: flexGap,
    flex: flex ?? 'none',
    boxSizing: 'border-box',
    // Stacks the children of an OverlapWidget.
    gridArea: '1 / 1',
  };
  const children = Children.map(node.props.children, toHtml);
  switch (node.type) {
    case FlexWidget:
      return <div style={{ display: 'flex', flexDirection: 'column', ...style }}>{children}</div>;
    case OverlapWidget:
      return <div style={{ display: 'grid', alignItems: 'start', ...style }}>{children}</div>;
    case SvgWidget:
      return <img style={style} src={`data:image/svg+xml,${encodeURIComponent(svg)}`} />;
    case TextWidget:
      return (
        <div style={{ ...CLAMPED_TEXT_STYLE, WebkitLineClamp: maxLines, ...style }}>{text}</div>
      );
    default:
      return toHtml((node.type as (props: unknown) => ReactElement)(node.props));
  }
}
