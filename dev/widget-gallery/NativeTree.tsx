import type { CSSProperties, ReactElement } from 'react';
import type { WidgetTree } from 'react-native-android-widget/src/api/build-widget-tree';

import { FONT_PADDING_EM } from '@/widgets/android/text-metrics';

/** Bits of android.view.Gravity. */
const GRAVITY = { horizontalMask: 0x7, center: 1, end: 5 };
const VERTICAL_GRAVITY_SHIFT = 4;

type Length = number | 'match_parent' | 'wrap_content';
type Edges = Record<'top' | 'right' | 'bottom' | 'left', number>;

/** The props that the library's Java code reads, as far as the layouts use them. */
interface NativeProps {
  width?: Length;
  height?: Length;
  weight?: number;
  margin?: Edges;
  padding?: Edges;
  rotation?: number;
  borderRadius?: { topLeft: number };
  backgroundGradient?: { from: string; to: string };
  orientation?: 'HORIZONTAL' | 'VERTICAL';
  gravity?: number;
  accessibilityLabel?: string;
  text?: string;
  color?: string;
  fontFamily?: string;
  fontSize?: number;
  maxLines?: number;
  svgString?: string;
  image?: { uri: { uri: string } };
}

const toLength = (length?: Length) =>
  length === 'match_parent' ? '100%' : length;

const toEdges = (edges?: Edges) =>
  edges && `${edges.top}px ${edges.right}px ${edges.bottom}px ${edges.left}px`;

const toAlignment = (gravity: number): string => {
  const bits = gravity & GRAVITY.horizontalMask;
  if (bits === GRAVITY.center) return 'center';
  return bits === GRAVITY.end ? 'flex-end' : 'flex-start';
};

const getBoxStyle = (props: NativeProps): CSSProperties => ({
  boxSizing: 'border-box',
  gridArea: '1 / 1',
  flex: `${props.weight ?? 0} 0 auto`,
  width: toLength(props.width),
  height: toLength(props.height),
  maxWidth: '100%',
  margin: toEdges(props.margin),
  padding: toEdges(props.padding),
  borderRadius: props.borderRadius?.topLeft,
  // Every box forms a stacking context, so later children paint over earlier ones.
  rotate: `${props.rotation ?? 0}deg`,
  background:
    props.backgroundGradient &&
    `linear-gradient(${props.backgroundGradient.from}, ${props.backgroundGradient.to})`,
});

const getLinearLayoutStyle = ({
  orientation,
  gravity = 0,
}: NativeProps): CSSProperties => {
  const isRow = orientation === 'HORIZONTAL';
  const horizontal = toAlignment(gravity);
  const vertical = toAlignment(gravity >> VERTICAL_GRAVITY_SHIFT);
  return {
    display: 'flex',
    flexDirection: isRow ? 'row' : 'column',
    justifyContent: isRow ? horizontal : vertical,
    alignItems: isRow ? vertical : horizontal,
  };
};

const getTextStyle = (props: NativeProps): CSSProperties => ({
  alignSelf: 'baseline',
  flexShrink: 1,
  color: props.color,
  font: `${props.fontSize}px/1.21 ${props.fontFamily}`,
  padding: `${FONT_PADDING_EM.top}em 0 ${FONT_PADDING_EM.bottom}em`,
  whiteSpace: props.maxLines === 1 ? 'pre' : 'normal',
  overflow: 'hidden',
  textOverflow: 'ellipsis',
});

/** Draws the tree that the library sends to Android, with CSS in place of each Android view. */
export const NativeTree = ({ tree }: { tree: WidgetTree }): ReactElement => {
  const props = tree.props as NativeProps;
  const style = getBoxStyle(props);
  const children = tree.children?.map((child, index) => (
    <NativeTree key={index} tree={child} />
  ));

  switch (tree.type as string) {
    case 'LinearLayoutWidget':
      return (
        <div style={{ ...style, ...getLinearLayoutStyle(props) }}>
          {children}
        </div>
      );
    case 'FrameLayoutWidget':
      return (
        <div
          aria-label={props.accessibilityLabel}
          style={{ ...style, display: 'grid', gridTemplate: '100% / 100%' }}
        >
          {children}
        </div>
      );
    case 'TextWidget':
      return (
        <span style={{ ...style, ...getTextStyle(props) }}>{props.text}</span>
      );
    case 'ImageWidget':
      return <img alt="" style={style} src={props.image?.uri.uri} />;
    case 'SvgWidget':
      return (
        <img
          alt=""
          style={style}
          src={`data:image/svg+xml,${encodeURIComponent(props.svgString ?? '')}`}
        />
      );
    default:
      throw new Error(`NativeTree cannot draw type ${tree.type}.`);
  }
};
