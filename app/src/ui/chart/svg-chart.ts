// The package's root needs Skia on phones, and this entry crashes in a browser.
export { default as SvgChart, SVGRenderer } from '@wuba/react-native-echarts/svgChart';
