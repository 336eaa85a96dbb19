import path from 'node:path';
import { Argument, Command } from 'commander';
import { runEntryPoint } from '#run-entry-point.js';
import { evaluateAssistant } from './assistant.js';
import { type Evaluator, startEvaluationServer } from './evaluation-server.js';
import { evaluateImageSearch } from './image-search.js';
import { evaluateSearch } from './search.js';

const EVALUATORS = {
  search: evaluateSearch,
  'image-search': evaluateImageSearch,
  assistant: evaluateAssistant,
} satisfies Record<string, Evaluator>;

async function runEvaluation(
  name: keyof typeof EVALUATORS,
  directory: string,
  options: { failures?: true },
): Promise<void> {
  const server = await startEvaluationServer();
  try {
    // npm runs a script in the package's directory; directory is relative to where the command was typed.
    const { metrics, failures } = await EVALUATORS[name](
      server,
      path.resolve(process.env.INIT_CWD ?? '.', directory),
    );
    if (options.failures) {
      console.log(failures.join('\n'));
    }
    for (const [metricName, value] of Object.entries({ ...metrics, latency: server.describeLatency() })) {
      console.log(`${metricName}: ${value}`);
    }
  } finally {
    await server.stopServer();
  }
}

await runEntryPoint(() =>
  new Command('evaluate')
    .description('Score a labelled set through the HTTP API of a temporary server')
    .addArgument(new Argument('<name>').choices(Object.keys(EVALUATORS)))
    .argument('<directory>', 'the directory that holds the set')
    .option('--failures', 'also list the cases that failed')
    .action(runEvaluation)
    .parseAsync(),
);
