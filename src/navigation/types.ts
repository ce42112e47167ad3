export type TabRoutes = { Projects: undefined; Settings: undefined };
export type RootRoutes = { Tabs: undefined; Project: { id: string } };
export type ProjectRoutes = { Editor: undefined; Trim: undefined };

declare global {
  namespace ReactNavigation {
    interface RootParamList extends RootRoutes, ProjectRoutes {}
  }
}
