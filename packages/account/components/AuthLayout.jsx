import {
  BarsMotif,
  Button,
  FormError,
  Screen,
  ScrollContent,
  Text,
  TextButton,
  theme,
} from "@rostrum/ui";
import { FormikProvider } from "formik";
import { StyleSheet, View } from "react-native";

/** The navy page of a signed-out form. `link` holds the props of the `TextButton` under the submit button. */
export default function AuthLayout({
  form,
  title,
  titleVariant = "figure",
  message,
  submitLabel,
  link,
  children,
}) {
  return (
    <FormikProvider value={form}>
      <Screen background="brand" offlineMessage={null}>
        <ScrollContent style={styles.content}>
          <BarsMotif />
          <View style={styles.texts}>
            <Text variant={titleVariant} role="heading" align="center">
              {title}
            </Text>
            <Text align="center">{message}</Text>
          </View>
          {children}
          <FormError message={form.status} />
          <View style={styles.actions}>
            <Button
              label={submitLabel}
              onPress={form.handleSubmit}
              isLoading={form.isSubmitting}
            />
            <TextButton {...link} />
          </View>
        </ScrollContent>
      </Screen>
    </FormikProvider>
  );
}

const styles = StyleSheet.create({
  content: { justifyContent: "center", gap: theme.spacing.lg },
  texts: { gap: theme.spacing.xs, marginBottom: theme.spacing.sm },
  actions: { gap: theme.spacing.xs, marginTop: theme.spacing.xs },
});
