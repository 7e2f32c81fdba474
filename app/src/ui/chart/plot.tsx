import * as echarts from 'echarts/core';
// Metro does not shake trees, and `echarts/charts` would bring every kind of chart.
import 'echarts/lib/chart/line';
import 'echarts/lib/component/grid';
import { useEffect, useRef, type ComponentRef } from 'react';

import { SvgChart, SVGRenderer } from './svg-chart';

echarts.use([SVGRenderer]);

interface Props {
  option: echarts.EChartsCoreOption;
  width: number;
  height: number;
}

export function Plot({ option, width, height }: Props) {
  const surface = useRef<ComponentRef<typeof SvgChart>>(null);
  const chart = useRef<echarts.ECharts>(null);

  useEffect(() => {
    const made = echarts.init(surface.current as unknown as HTMLElement, null, {
      renderer: 'svg',
      width,
      height,
    });
    chart.current = made;
    return () => made.dispose();
  }, [width, height]);

  useEffect(() => chart.current?.setOption(option, true), [option, width, height]);

  return <SvgChart ref={surface} handleGesture={false} />;
}
