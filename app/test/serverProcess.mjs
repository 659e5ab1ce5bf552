// The server tests' world, outside Jest's React Native sandbox.
import {startWorld} from '../../server/test/world.ts';

let world;

const commands = {
  async start(now) {
    world = await startWorld({ticking: true, inMemory: true, now});
    return world.url;
  },
  stop: () => world.close(),
  setTime: now => world.setTime(now),
  runJobs: () => world.runJobs(),
  grantPlan: (id, ...plan) => world.grantPlan({id}, ...plan),
  mailTo: address => world.mailTo(address),
};

process.on('message', async ({id, name, args}) => {
  try {
    process.send({id, result: await commands[name](...args)});
  } catch (error) {
    process.send({id, error: error.stack});
  }
});
process.on('disconnect', () => process.exit());
