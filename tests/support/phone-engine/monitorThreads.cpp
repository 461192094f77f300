// Uses the audio library's RuntimeLifecycleMonitor from two threads, as Hermes does: the JS thread
// adds each node and parameter, and the collector's thread removes them. Node finalizes on its main
// thread, so the addon cannot show this.
#include <audioapi/jsi/RuntimeLifecycleMonitor.h>
#include <jsi/decorator.h>
#include <cstdio>
#include <functional>
#include <map>
#include <thread>
#include <vector>

using namespace facebook::jsi;
using Monitor = audioapi::RuntimeLifecycleMonitor;

// As much of a runtime as the monitor uses. The decorator only fills in the other methods, each of
// which would call itself until the stack overflows.
struct BareRuntime : RuntimeDecorator<Runtime> {
  struct Handle : PointerValue {
    void invalidate() noexcept override {}
  } handle;
  std::shared_ptr<HostObject> hostObject;
  std::function<void()> onAllocate = [] {};

  BareRuntime() : RuntimeDecorator(static_cast<Runtime &>(*this)) {}
  Object global() override { return make<Object>(&handle); }
  String createStringFromAscii(const char *, size_t) override { return make<String>(&handle); }
  PointerValue *cloneObject(const PointerValue *) override { return &handle; }
  void setPropertyValue(const Object &, const String &, const Value &) override {}
  Object createObject(std::shared_ptr<HostObject> object) override {
    onAllocate();
    hostObject = std::move(object);
    return make<Object>(&handle);
  }
  void shutDown() { hostObject.reset(); }
};

struct Listener : audioapi::RuntimeLifecycleListener {
  std::function<void()> onShutDown;
  explicit Listener(std::function<void()> callback) : onShutDown(std::move(callback)) {}
  void onRuntimeDestroyed(Runtime *) override { onShutDown(); }
};

static int keptTold = 0;
static int collectedTold = 0;

static void collectWhileAdding(BareRuntime &runtime) {
  std::vector<Listener> kept(6000, Listener([] { keptTold++; }));
  std::vector<Listener> collected(6000, Listener([] { collectedTold++; }));
  for (auto &listener : collected) Monitor::addListener(runtime, &listener);
  std::thread collector([&] {
    for (auto &listener : collected) Monitor::removeListener(runtime, &listener);
  });
  for (auto &listener : kept) Monitor::addListener(runtime, &listener);
  collector.join();
  runtime.shutDown();
}

// Hangs if the monitor holds its lock while it calls the runtime or a listener.
static void collectInsideCalls(BareRuntime &runtime) {
  Listener collected([] { collectedTold++; });
  auto awaitCollector = [&] {
    std::thread([&] { Monitor::removeListener(runtime, &collected); }).join();
  };
  Listener kept([&] {
    awaitCollector();
    keptTold++;
  });
  runtime.onAllocate = awaitCollector;
  Monitor::addListener(runtime, &kept);
  runtime.shutDown();
}

int main(int, char **arguments) {
  std::puts("started");
  std::fflush(stdout);
  const std::map<std::string, void (*)(BareRuntime &)> cases{
      {"collect-while-adding", collectWhileAdding}, {"collect-inside-calls", collectInsideCalls}};
  BareRuntime runtime;
  cases.at(arguments[1])(runtime);
  std::printf("told of the shutdown: %d kept, %d collected\n", keptTold, collectedTold);
}
