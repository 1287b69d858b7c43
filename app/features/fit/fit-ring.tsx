import {
  type FitBand,
  getFitBand,
  MAX_FIT_SCORE,
} from '@tender-finder/domain/fit';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import { type ColorName, Text, useColors } from '../../ui';

const BAND_COLORS: Record<FitBand, ColorName> = {
  green: 'success',
  amber: 'warning',
  grey: 'muted',
};

const STROKE_RATIO = 0.09;
const FONT_RATIO = 0.35;

export const FitRing = memo(function FitRing({
  score,
  size,
}: {
  score: number;
  size: number;
}) {
  const colors = useColors();
  const color = BAND_COLORS[getFitBand(score)];
  const strokeWidth = size * STROKE_RATIO;
  const center = size / 2;
  const circle = {
    cx: center,
    cy: center,
    r: center - strokeWidth / 2,
    strokeWidth,
    fill: 'none',
  };
  const circumference = 2 * Math.PI * circle.r;
  return (
    <View
      accessible
      role="img"
      aria-label={`Aderência: ${score} de ${MAX_FIT_SCORE}`}
      style={[styles.ring, { width: size, height: size }]}
    >
      <Svg width={size} height={size} style={StyleSheet.absoluteFill}>
        <Circle {...circle} stroke={colors.border} />
        <Circle
          {...circle}
          stroke={colors[color]}
          strokeLinecap="round"
          strokeDasharray={[
            (circumference * score) / MAX_FIT_SCORE,
            circumference,
          ]}
          transform={`rotate(-90 ${center} ${center})`}
        />
      </Svg>
      <Text
        variant="strong"
        color={color}
        maxFontSizeMultiplier={1.15}
        style={{ fontSize: size * FONT_RATIO }}
      >
        {score}
      </Text>
    </View>
  );
});

const styles = StyleSheet.create({
  ring: { alignItems: 'center', justifyContent: 'center' },
});
