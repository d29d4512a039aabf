import { formatCount, formatDate } from '@prizetally/domain/format';
import { useState, type ReactElement } from 'react';
import { LineChart } from 'react-native-gifted-charts';
import { Box } from '../../components/Box';
import { TABULAR_FIGURES, Text } from '../../components/Text';
import { useThemeColors } from '../../hooks/useThemeColors';
import { translate } from '../../translations/translate';
import type { ChartSeries } from './chartSeries';

const PLOT_HEIGHT = 84;
/** The space above and below the plot, which centers the first and last axis labels on its edges. */
const PLOT_MARGIN = 10;
const LINE_THICKNESS = 2;

export function HistoryChart({ series }: { series: ChartSeries }): ReactElement {
  const { values, axisMaximum, firstDay, lastDay } = series;
  const colors = useThemeColors();
  const [plotWidth, setPlotWidth] = useState(0);
  const summary = translate('gameDetail.history.summary', {
    firstCount: formatCount(firstDay.topPrizesRemaining),
    firstDate: formatDate(firstDay.date),
    lastCount: formatCount(lastDay.topPrizesRemaining),
    lastDate: formatDate(lastDay.date),
  });

  return (
    <Box accessible role="img" aria-label={summary} flexDirection="row" gap="s">
      <Box height={PLOT_HEIGHT + 2 * PLOT_MARGIN} justifyContent="space-between">
        {[axisMaximum, axisMaximum / 2, 0].map((count) => (
          <Text key={count} variant="caption" textAlign="right" style={TABULAR_FIGURES}>
            {formatCount(count)}
          </Text>
        ))}
      </Box>
      <Box
        flex={1}
        testID="history-plot"
        onLayout={(event) => setPlotWidth(event.nativeEvent.layout.width)}
      >
        <Box height={PLOT_HEIGHT + 2 * PLOT_MARGIN} overflow="hidden">
          {plotWidth > 0 && (
            <LineChart
              data={values.map((value) => ({ value }))}
              width={plotWidth}
              height={PLOT_HEIGHT}
              spacing={(plotWidth - 2 * LINE_THICKNESS) / (values.length - 1)}
              initialSpacing={0}
              endSpacing={0}
              maxValue={axisMaximum}
              noOfSections={2}
              stepChart
              areaChart
              disableScroll
              hideDataPoints
              hideYAxisText
              yAxisExtraHeight={PLOT_MARGIN}
              yAxisLabelWidth={0}
              yAxisThickness={0}
              thickness={LINE_THICKNESS}
              color={colors.accent}
              startFillColor={colors.accent}
              endFillColor={colors.accent}
              startOpacity={0.1}
              endOpacity={0.1}
              rulesType="solid"
              rulesColor={colors.subtleBackground}
              xAxisColor={colors.border}
            />
          )}
        </Box>
        <Box flexDirection="row" flexWrap="wrap" justifyContent="space-between">
          <Text variant="caption">{formatDate(firstDay.date)}</Text>
          <Text variant="caption">{formatDate(lastDay.date)}</Text>
        </Box>
      </Box>
    </Box>
  );
}
