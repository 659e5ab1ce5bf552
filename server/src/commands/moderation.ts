import {toIso} from '@group-fitness/domain/time';
import type {Command} from 'commander';
import {
  dismissReports,
  listReportedMessages,
  takeDownMessage,
} from '../features/moderation/reportedMessages';
import {deletePhoto, listReportedPhotos} from '../features/photos/moderation';
import {OperatorError} from '../platform/settings';
import {withDatabase} from './withDatabase';

const print = (line: string): void => void process.stdout.write(`${line}\n`);

export function addModerationCommands(program: Command): void {
  const reports = program
    .command('reports')
    .description('review what people have reported');

  reports
    .command('list')
    .description('print each open report as a line of JSON')
    .action(() =>
      withDatabase(async ({read}) => {
        const messages = await listReportedMessages(read);
        const photos = await listReportedPhotos(read);
        const open = [
          ...messages.map(message => ({kind: 'message', ...message})),
          ...photos.map(photo => ({
            kind: 'photo',
            ...photo,
            expiresAt: toIso(photo.expiresAt),
          })),
        ];
        for (const report of open)
          print(
            JSON.stringify({...report, reportedAt: toIso(report.reportedAt)}),
          );
      }),
    );

  reports
    .command('take-down <id>')
    .description('delete a message, request or photo for everyone')
    .action((id: string) =>
      withDatabase(async ({write}, settings) => {
        const found =
          (await write(tx => takeDownMessage(tx, id))) ||
          (await deletePhoto({write, settings}, id));
        if (!found)
          throw new OperatorError(`No message or photo has the id ${id}`);
        print('Taken down.');
      }),
    );

  reports
    .command('dismiss <id>')
    .description('close the reports of a message or request, and keep it')
    .action((id: string) =>
      withDatabase(async ({write}) => {
        if (!(await write(tx => dismissReports(tx, id))))
          throw new OperatorError(`No reported message has the id ${id}`);
        print('Dismissed.');
      }),
    );
}
