import { brandColor } from './colors';

export const mascotColors = {
  body: brandColor,
  bodyShade: '#E94E30',
  bodyHighlight: '#FFB3A1',
  face: '#FFF6EE',
  cheek: '#FFBBA8',
  features: '#26242B',
  highlight: '#FFFFFF',
  tongue: '#FF8A70',
  heart: '#FF8BAE',
  headband: '#3D8BE0',
  sweatDrop: '#81C7FF',
  largeSparkle: '#FFC531',
  mediumSparkle: '#8F7DF2',
  smallSparkle: '#4CC790',
};
