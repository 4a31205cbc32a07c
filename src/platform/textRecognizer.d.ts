// Metro selects textRecognizer.ios.ts or textRecognizer.android.ts. Both export this type.
export { textRecognizer } from './textRecognizer.ios';
