import type { ReactElement } from "react";
import Animated, { type CSSStyle, cubicBezier, useReducedMotion } from "react-native-reanimated";
import Svg, { G, Rect } from "react-native-svg";
import type { Dot } from "@/lib/instrument/dots";
import { cellTag } from "@/lib/instrument/instrument";
import { centreOf, type NeckGeometry } from "@/lib/playing/neckGeometry";
import type { OverlayLabels } from "@/lib/theory/overlay";
import { usePalette } from "@/themes/tokens";
import { dotRadius, placedAt } from "./layout";
import { markTextSize, SvgLabel } from "./SvgLabel";

interface Props {
  geometry: NeckGeometry;
  stringIndex: number;
  dots: Dot[];
  labels: OverlayLabels;
}

/** The view moves and the drawing does not, since phones repaint a whole SVG for any change. */
const SPRING_FROM_STRING = {
  animationName: {
    from: { opacity: 0, transform: [{ scaleY: 0.2 }] },
    to: { opacity: 1, transform: [{ scaleY: 1 }] },
  },
  animationDuration: 260,
  animationTimingFunction: cubicBezier(0.3, 1.5, 0.6, 1),
  animationFillMode: "backwards",
} satisfies CSSStyle;
/** From each string to the next, as in a strum. */
const STAGGER_MS = 25;

/** One string's dots. They spring out of it once, when the row mounts. */
export function DotRow({ geometry, stringIndex, dots, labels }: Props): ReactElement {
  const palette = usePalette();
  const reduceMotion = useReducedMotion();
  const radius = dotRadius(geometry);
  const row = { ...geometry.cellRect({ stringIndex, fret: 0 }), x: 0, width: geometry.size.width };
  const y = row.height / 2;
  const entrance = { ...SPRING_FROM_STRING, animationDelay: stringIndex * STAGGER_MS };

  return (
    <Animated.View style={[placedAt(row), !reduceMotion && entrance]}>
      <Svg width={row.width} height={row.height}>
        {dots.map(({ cell, isRoot, labels: texts }) => {
          const { x } = centreOf(geometry.cellRect(cell));
          const tag = cellTag(geometry.instrument, cell);
          return (
            <G key={tag} testID={`${isRoot ? "root" : "dot"}-${tag}`}>
              <Rect
                x={x - radius}
                y={y - radius}
                width={2 * radius}
                height={2 * radius}
                rx={isRoot ? radius / 2 : radius}
                fill={isRoot ? palette.root : palette.note}
              />
              <SvgLabel x={x} y={y} size={markTextSize(radius)} color={palette.onMark}>
                {texts[labels]}
              </SvgLabel>
            </G>
          );
        })}
      </Svg>
    </Animated.View>
  );
}
