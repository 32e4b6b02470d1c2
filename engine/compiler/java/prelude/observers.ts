export const OBSERVERS = `package java.util;

public interface EventListener {}

public class EventObject implements Serializable {
  protected Object source;
  public EventObject(Object source) { if (source == null) throw new IllegalArgumentException("null source"); this.source = source; }
  public Object getSource() { return source; }
  public String toString() { return getClass().getName() + "[source=" + source + "]"; }
}

public interface Observer { void update(Observable source, Object argument); }

public class Observable {
  private final List<Observer> observers = new ArrayList<>();
  private boolean isChanged;
  public void addObserver(Observer observer) { if (!observers.contains(Objects.requireNonNull(observer))) observers.add(observer); }
  public void deleteObserver(Observer observer) { observers.remove(observer); }
  public void deleteObservers() { observers.clear(); }
  public int countObservers() { return observers.size(); }
  protected void setChanged() { isChanged = true; }
  protected void clearChanged() { isChanged = false; }
  public boolean hasChanged() { return isChanged; }
  public void notifyObservers() { notifyObservers(null); }
  // The newest observer is notified first, as on the JVM.
  public void notifyObservers(Object argument) {
    if (!isChanged) return;
    Object[] notified = observers.toArray();
    clearChanged();
    for (int index = notified.length - 1; index >= 0; index--) ((Observer) notified[index]).update(this, argument);
  }
}
`;
