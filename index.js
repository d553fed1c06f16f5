import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import { AppRegistry } from 'react-native';
import { App } from './App';
import { name } from './app.json';
import { bundledBank } from './generated/bank/bundledBank';
import { systemClock } from './src/services/clock';
import { createPhoneDevice } from './src/services/device/phoneDevice';
import { createAsyncStorageRepository } from './src/services/storage/asyncStorageRepository';
import { DATABASE_NAME } from './src/services/storage/format/layout';

/** @type {import('./src/services/types').Services} */
const services = {
  bankSource: bundledBank,
  repository: createAsyncStorageRepository(
    createAsyncStorage(DATABASE_NAME),
    systemClock,
  ),
  device: createPhoneDevice(),
  clock: systemClock,
  random: Math.random,
};

const Ohmstretch = () => <App services={services} />;

AppRegistry.registerComponent(name, () => Ohmstretch);
