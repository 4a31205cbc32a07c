export { CodeResultScreen as default } from '@/features/code-result/CodeResultScreen';
