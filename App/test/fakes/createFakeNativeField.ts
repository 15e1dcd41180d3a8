/**
 * Models the native side of a TextInput. Events to JavaScript and commands
 * from it wait in queues. Consecutive change events coalesce, and a command
 * is dropped when a key has arrived since its event count.
 */
export function createFakeNativeField() {
  const statistics = {
    appliedClearCount: 0,
    droppedClearCount: 0,
    coalescedEventCount: 0,
  };
  const events = [];
  const commands = [];
  let text = '';
  let eventCount = 0;

  function pressKey(key) {
    if (key === '\n') {
      events.push({ name: 'submitEditing', nativeEvent: { text } });
      return;
    }
    text += key;
    eventCount += 1;
    if (events.at(-1)?.name === 'change') {
      events.pop();
      statistics.coalescedEventCount += 1;
    }
    events.push({ name: 'change', nativeEvent: { text, eventCount } });
  }

  function applyCommands() {
    for (const [commandEventCount, newText] of commands.splice(0)) {
      if (commandEventCount === eventCount) {
        text = newText;
        statistics.appliedClearCount += 1;
      } else {
        statistics.droppedClearCount += 1;
      }
    }
  }

  return {
    statistics,
    pressKey,
    applyCommands,
    queueCommand: commandArguments => commands.push(commandArguments),
    takeEvents: () => events.splice(0),
  };
}
