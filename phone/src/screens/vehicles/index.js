import VehicleEditScreen from './edit/VehicleEditScreen';
import ImportScreen from './importing/ImportScreen';
import EntryScreen from './log/EntryScreen';
import LogScreen from './log/LogScreen';
import ofOneLog from './ofOneLog';
import VehiclesScreen from './VehiclesScreen';

export default {
  tab: { name: 'Vehicles', path: 'vehicles', icon: 'car', component: VehiclesScreen },
  screens: [
    { name: 'VehicleEdit', path: 'vehicle', component: VehicleEditScreen },
    { name: 'Log', path: 'log', component: ofOneLog(LogScreen) },
    { name: 'LogEntry', path: 'log/entry', component: ofOneLog(EntryScreen) },
    { name: 'LogImport', path: 'log/import', component: ofOneLog(ImportScreen) },
  ],
};
