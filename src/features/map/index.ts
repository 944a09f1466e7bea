export {CasePinCard} from './components/CasePinCard';
export {MapScreen} from './screens/MapScreen';
