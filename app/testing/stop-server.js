module.exports = () => void globalThis.standIn.kill();
