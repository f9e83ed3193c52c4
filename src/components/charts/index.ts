export * from './BarChart';
export * from './ChartCard';
export * from './LineChart';
export * from './RankedBar';
export * from './Sparkline';
export type { ChartProps, ChartSeries } from './ChartFrame';
