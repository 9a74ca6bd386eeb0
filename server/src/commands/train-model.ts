import { systemClock } from '../common/clock';
import { train } from '../training/train';
import { runCommand } from './run-command';

runCommand(async database => {
  console.log('Training the recommendation model…');
  await train(database, 'members', systemClock.now(), 'always');
  const megabytes = Math.round(process.resourceUsage().maxRSS / 1024);
  console.log(
    `Trained in ${process.uptime().toFixed(1)} s and ${megabytes} MB. Running servers use it from now on.`,
  );
});
