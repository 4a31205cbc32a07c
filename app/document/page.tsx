export { PageViewerScreen as default } from '@/features/document-result/PageViewerScreen';
