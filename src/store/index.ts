import { Bank } from '../services/bank/Bank';
import type { Device } from '../services/device/types';
import type { Services } from '../services/types';
import { createHistory, type History } from './history';
import { createProgressStore, type ProgressStore } from './progressStore';
import { createQuizStore, type QuizStore } from './quizStore';
import { createSettingsStore, type SettingsStore } from './settingsStore';
import { createShellStore, type ShellStore } from './shellStore';
import { watchStorage } from './watchStorage';

/** The running app, apart from its screens. */
export interface AppModel {
  bank: Bank;
  device: Device;
  shell: ShellStore;
  settings: SettingsStore;
  progress: ProgressStore;
  quiz: QuizStore;
  history: History;
  /** Opens the bank and the student's data. Call it again to retry. */
  launch(): Promise<void>;
}

export function createAppModel(services: Services): AppModel {
  const { repository, device } = services;
  const bank = new Bank(services.bankSource);
  const shell = createShellStore();
  const settings = createSettingsStore(repository);
  const progress = createProgressStore(services, bank);
  const quiz = createQuizStore(services, bank, progress);

  // In this order, because a bank update can finish the paused quiz, which needs the bests.
  const reloadStudy = () => progress.reload().then(quiz.reload);
  const isReady = () => shell.getState().launch === 'ready';
  watchStorage(repository, shell, () =>
    Promise.all([settings.reload(), isReady() && reloadStudy()]),
  );

  async function launch(): Promise<void> {
    const [opening] = await Promise.allSettled([
      bank.open(),
      settings.reload(),
    ]);
    if (opening.status === 'rejected') {
      if (shell.getState().launch === 'bankFailed')
        shell.showToast('The questions still could not be opened.');
      shell.setState({ launch: 'bankFailed' });
      return;
    }
    await reloadStudy();
    shell.setState({ launch: 'ready' });
    await repository.adoptBank({
      ...bank.catalog,
      opensWhole: () => bank.opensWhole(),
    });
  }

  return {
    bank,
    device,
    shell,
    settings,
    progress,
    quiz,
    history: createHistory(repository, progress, quiz),
    launch,
  };
}
