// A browser downloads these screens on first use. A phone has them in its one bundle.
export { QuickVoteScreen } from '../screens/answers/QuickVoteScreen';
