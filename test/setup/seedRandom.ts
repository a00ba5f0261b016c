// Makes generated IDs and retry jitter the same in every run of a test file.
import { createRandomGenerator } from "../../dev/fakes/random";

const generateInteger = createRandomGenerator(1);

Math.random = () => (generateInteger() >>> 0) / 2 ** 32;
