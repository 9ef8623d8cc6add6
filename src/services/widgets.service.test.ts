const values = new Map();
const nativeModule = {
  setString: jest.fn((key, value, group) =>
    values.set(`${group}/${key}`, value),
  ),
  remove: (key, group) => values.delete(`${group}/${key}`),
  get: (key, group) => values.get(`${group}/${key}`) ?? null,
  reloadWidget: jest.fn(),
};

// The library reads its native module when it is imported.
globalThis.expo.modules.ExtensionStorage = nativeModule;
const { deviceWidgetPublisher } = jest.requireActual('./widgets.service');

beforeEach(() => {
  values.clear();
  jest.clearAllMocks();
});

describe('deviceWidgetPublisher on iOS', () => {
  it('stores the JSON as one string in the app group', async () => {
    await deviceWidgetPublisher.publish('{"a":1.5}');

    expect([...values]).toEqual([
      ['group.app.moonvane/moonvane.widgetSnapshot', '{"a":1.5}'],
    ]);
  });

  it('reloads every widget kind', async () => {
    await deviceWidgetPublisher.publish('{}');

    expect(nativeModule.reloadWidget).toHaveBeenCalledWith(undefined);
  });

  it('removes the snapshot for null', async () => {
    await deviceWidgetPublisher.publish('{}');

    await deviceWidgetPublisher.publish(null);

    expect(values.size).toBe(0);
  });

  it('rejects when the value is not stored', async () => {
    nativeModule.setString.mockImplementationOnce(() => {});

    await expect(deviceWidgetPublisher.publish('{}')).rejects.toThrow(
      'did not store',
    );
  });
});
