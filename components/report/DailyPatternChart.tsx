import { useMemo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import Svg, { Circle, G, Line, Path, Rect } from 'react-native-svg';
import { ChartLabel } from '@/components/charts/ChartLabel';
import { ChartTooltip } from '@/components/charts/ChartTooltip';
import { GLUCOSE_BAND_STYLES } from '@/components/glucose/glucoseBandStyles';
import type { DailyPattern, PatternPercentiles, PatternPoint } from '@/domain/report/dailyPattern';
import { calculatePatternLayout, PATTERN_OPACITIES } from '@/lib/charts/patternLayout';
import { AXIS_WIDTH, findNearestPoint, TICK_HOURS } from '@/lib/charts/plot';
import { usePatientFormatter } from '@/lib/format/usePatientFormatter';
import { useTheme } from '@/lib/theme/useTheme';
import { GridLine } from './GridLine';

interface DailyPatternChartProps {
  dailyPattern: DailyPattern;
  width: number;
  touchX: number | null;
}

const PLOT_HEIGHT = 160;
export const DAILY_PATTERN_HEIGHT = PLOT_HEIGHT + 24;

export function DailyPatternChart({ dailyPattern, width, touchX }: DailyPatternChartProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const formatter = usePatientFormatter();
  const { targetRange } = formatter;
  const plotWidth = width - AXIS_WIDTH;
  const layout = useMemo(
    () => calculatePatternLayout(dailyPattern, targetRange, { width: plotWidth, height: PLOT_HEIGHT }),
    [dailyPattern, targetRange, plotWidth],
  );
  const selectedMark = touchX === null ? undefined : findNearestPoint(layout.marks, touchX - AXIS_WIDTH);

  function formatTooltip(source: PatternPercentiles | PatternPoint): string {
    const time = formatter.formatMinuteOfDay(source.minuteOfDay);
    return 'date' in source
      ? `${formatter.formatGlucoseWithUnit(source.valueMgdl)} · ${formatter.formatDate(source.date, 'short')}, ${time}`
      : t('report.pattern.tooltip', { value: formatter.formatGlucoseWithUnit(source.medianMgdl), time });
  }

  return (
    <>
      <Svg width={width} height={DAILY_PATTERN_HEIGHT}>
        <G transform={`translate(${AXIS_WIDTH} 0)`}>
          {layout.targetBand && (
            <Rect {...layout.targetBand} width={plotWidth} fill={colors.inRangeContainer} />
          )}
          {TICK_HOURS.map((hour) => (
            <G key={hour} transform={`translate(${layout.getHourX(hour)} 0)`}>
              <Line y2={PLOT_HEIGHT} stroke={colors.divider} />
              <ChartLabel x={0} y={PLOT_HEIGHT + 14} text={formatter.formatHour(hour)} />
            </G>
          ))}
          {layout.glucoseTicks.map(({ valueMgdl, ...tick }) => (
            <GridLine
              key={valueMgdl}
              {...tick}
              plotWidth={plotWidth}
              label={formatter.formatGlucose(valueMgdl)}
            />
          ))}
          {dailyPattern.segments.length > 0 && (
            <>
              <Path
                d={layout.outerBandPath}
                fill={colors.primary}
                fillOpacity={PATTERN_OPACITIES.outerBand}
              />
              <Path
                d={layout.innerBandPath}
                fill={colors.primary}
                fillOpacity={PATTERN_OPACITIES.innerBand}
              />
              <Path
                d={layout.medianPath}
                fill="none"
                stroke={colors.onPrimaryContainer}
                strokeWidth={2.5}
                strokeLinecap="round"
              />
            </>
          )}
          {layout.pointPaths.map(({ band, path }) => (
            <Path
              key={band}
              d={path}
              stroke={colors[GLUCOSE_BAND_STYLES[band].markColor]}
              strokeWidth={layout.pointDiameter}
              strokeLinecap="round"
            />
          ))}
          {selectedMark && (
            <G transform={`translate(${selectedMark.x} 0)`} stroke={colors.text} strokeWidth={1.5}>
              <Line y2={PLOT_HEIGHT} />
              <Circle cy={selectedMark.y} r={5} fill={colors.surface} />
            </G>
          )}
        </G>
      </Svg>
      {selectedMark && (
        <ChartTooltip
          x={selectedMark.x + AXIS_WIDTH}
          chartWidth={width}
          text={formatTooltip(selectedMark.source)}
        />
      )}
    </>
  );
}
