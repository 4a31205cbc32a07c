export { WatermarkScreen as default } from '@/features/watermark/WatermarkScreen';
