import { disk } from './disk';

export default disk;
