import '../../index';

jest.mock('../../App', () => 'App');

test('the handler of a tap in the background is set at launch, before any screen loads', () => {
  expect(global.fakeDevice.backgroundListener).toBeInstanceOf(Function);
});
