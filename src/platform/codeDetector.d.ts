// Metro selects codeDetector.ios.ts or codeDetector.android.ts. Both export this type.
export { codeDetector } from './codeDetector.ios';
