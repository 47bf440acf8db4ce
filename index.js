// uuid needs crypto.getRandomValues, which Hermes lacks, so this import comes first.
import 'react-native-get-random-values';
import { AppRegistry } from 'react-native';
import { v4 as generateUuid } from 'uuid';
import App from './App';
import { name as appName } from './app.json';
import DateTimePicker from './src/native/DateTimePicker';
import { fileSystem } from './src/native/fileSystem';
import { fileTransfer } from './src/native/fileTransfer';
import { createFileStorage } from './src/storage/createFileStorage';

const services = {
  storage: createFileStorage(fileSystem),
  fileTransfer,
  DateTimePicker,
  getCurrentTime: () => new Date().toISOString(),
  generateId: generateUuid,
};

function PhoneApp() {
  return <App services={services} />;
}

AppRegistry.registerComponent(appName, () => PhoneApp);
