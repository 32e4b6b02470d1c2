import { defineConstructor } from './defineConstructor';
import { type DexClass, type DexMethod, referenceMethod } from './dexModel';
import { getObjectField, invokeMethod, returnVoid } from './instructions';
import { JAVA_TYPES } from './javaTypes';

const { Activity, BackCallback, OnBackInvokedCallback } = JAVA_TYPES;

const activityField = { classType: BackCallback, name: 'activity', type: Activity };

function defineOnBackInvoked(): DexMethod {
  const [activity, self] = [0, 1];
  return {
    reference: referenceMethod(BackCallback, 'onBackInvoked'),
    localCount: 1,
    statements: [
      getObjectField(activity, self, activityField),
      invokeMethod('virtual', referenceMethod(Activity, 'onBackPressed'), activity),
      returnVoid(),
    ],
  };
}

/** Passes predictive Back to the Activity. It is a separate class because older Android lacks its interface. */
export const backCallbackClass: DexClass = {
  type: BackCallback,
  superType: JAVA_TYPES.Object,
  interfaceTypes: [OnBackInvokedCallback],
  fields: [activityField],
  methods: [
    defineConstructor(BackCallback, JAVA_TYPES.Object, [activityField]),
    defineOnBackInvoked(),
  ],
};
