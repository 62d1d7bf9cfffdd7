import { Image } from "expo-image";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { Button } from "@/components/ui/button";
import { FieldError } from "@/components/ui/field-error";
import { IconButton } from "@/components/ui/icon-button";
import { PermissionSheet } from "@/components/ui/permission-sheet";
import { useServices } from "@/hooks/use-services";
import type { ImageSource, PickedImage } from "@/lib/device/image-picker";

interface ImageFieldProps {
  image: PickedImage | undefined;
  onChange: (image: PickedImage | undefined) => void;
  disabled: boolean;
}

const SOURCE_ICONS = { library: "image", camera: "camera" } as const;

export function ImageField({
  image,
  onChange,
  disabled,
}: Readonly<ImageFieldProps>): ReactNode {
  const { t } = useTranslation("questions");
  const { imagePicker } = useServices().adapters;
  const [pickError, setPickError] = useState<"denied" | "failed" | null>(null);

  async function pickImage(source: ImageSource): Promise<void> {
    setPickError(null);
    const result = await imagePicker
      .pick(source)
      .catch(() => "failed" as const);
    if (typeof result === "object") onChange(result);
    else if (result !== "cancelled") setPickError(result);
  }

  if (image) {
    return (
      <View className="h-44 overflow-hidden rounded-2xl bg-fill">
        <Image
          accessible
          accessibilityLabel={t("image.label")}
          source={image.uri}
          cachePolicy="none"
          style={StyleSheet.absoluteFill}
        />
        <IconButton
          variant="overlay"
          icon="close"
          label={t("image.remove")}
          disabled={disabled}
          onPress={() => onChange(undefined)}
          className="absolute end-2 top-2"
        />
      </View>
    );
  }
  return (
    <View className="gap-2">
      <View className="flex-row flex-wrap gap-2.5">
        {(["library", "camera"] as const).map((source) => (
          <Button
            key={source}
            variant="tinted"
            size="small"
            icon={SOURCE_ICONS[source]}
            label={t(`image.${source}`)}
            disabled={disabled}
            onPress={() => pickImage(source)}
            className="grow"
          />
        ))}
      </View>
      {pickError === "failed" && <FieldError message={t("image.pickFailed")} />}
      <PermissionSheet
        visible={pickError === "denied"}
        onClose={() => setPickError(null)}
        icon="camera"
        title={t("image.deniedTitle")}
        message={t("image.deniedMessage")}
      />
    </View>
  );
}
