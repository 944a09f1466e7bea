export {createNativeTileMap} from './createNativeTileMap';
