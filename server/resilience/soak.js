// npm run soak: the crash test, a hundred rounds on each engine.
import { ENGINES } from "../testing/storage.js";
import { runCrashRounds } from "./crashRounds.js";

// A database serves this many kills, which keeps its stray uploads under their limit.
const ROUNDS_PER_DATABASE = 25;
const ROUNDS = 100;

for (const engine of ENGINES) {
    for (let done = 0; done < ROUNDS; done += ROUNDS_PER_DATABASE) {
        const rounds = ROUNDS_PER_DATABASE;
        const { syncs, tickets } = await runCrashRounds({
            engine,
            rounds,
            seed: done,
        });
        console.log(
            `${engine}: ${done + rounds} of ${ROUNDS} kills; these kept ${syncs} syncs and ${tickets} tickets whole`,
        );
    }
}
