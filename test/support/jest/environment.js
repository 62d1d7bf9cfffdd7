const { testEnvironment } = require("jest-expo/jest-preset");

const { WorkerServer } = require("../server/worker-server");

const NativeEnvironment = require(testEnvironment);

// This module is loaded outside the test sandbox, once per worker, so test files share the server.
const workerServer = new WorkerServer();

// Jest terminates a worker that is slow to end; exiting runs the handlers that stop the server.
process.once("SIGTERM", () => process.exit(1));

module.exports = class Environment extends NativeEnvironment {
  async setup() {
    await super.setup();
    this.global.workerServer = workerServer;
  }
};
