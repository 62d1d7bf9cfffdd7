import { registerRootComponent } from "expo";
import { ExpoRoot } from "expo-router";

import { ServicesContext } from "@/hooks/use-services";
import type { DeviceAdapters } from "@/lib/device/adapters";
import { createServices, type Services } from "@/services/create-services";

const routes = require.context("./app");

/** Creates the services outside React, because a background task renders nothing. */
export function registerApp(adapters: DeviceAdapters): Services {
  const services = createServices(adapters);

  registerRootComponent(function App() {
    return (
      <ServicesContext value={services}>
        <ExpoRoot context={routes} />
      </ServicesContext>
    );
  });
  return services;
}
