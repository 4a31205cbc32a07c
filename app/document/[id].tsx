export { DocumentResultScreen as default } from '@/features/document-result/DocumentResultScreen';
