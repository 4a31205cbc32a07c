export { CornerScreen as default } from '@/features/document-result/corners/CornerScreen';
