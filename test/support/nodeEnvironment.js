const { TestEnvironment } = require('jest-environment-node');

/** Native addons return typed arrays of the host realm, which fail `instanceof` in Jest's realm. */
module.exports = class HostRealmEnvironment extends TestEnvironment {
  constructor(...args) {
    super(...args);
    Object.assign(this.global, {
      ArrayBuffer,
      BigInt64Array,
      Float32Array,
      Uint8Array,
      Uint8ClampedArray,
    });
  }
};
