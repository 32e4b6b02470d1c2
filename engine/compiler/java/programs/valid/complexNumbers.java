import java.util.stream.*;

public class Main {
    static strictfp class Complex {
        private final double re, im;

        Complex(double re, double im) {
            this.re = re;
            this.im = im;
        }

        Complex plus(Complex b) {
            return new Complex(re + b.re, im + b.im);
        }

        Complex minus(Complex b) {
            return new Complex(re - b.re, im - b.im);
        }

        Complex times(Complex b) {
            return new Complex(re * b.re - im * b.im, re * b.im + im * b.re);
        }

        public String toString() {
            return im == 0 ? re + "" : im < 0 ? re + " - " + (-im) + "i" : re + " + " + im + "i";
        }
    }

    static Complex[] fft(Complex[] x) {
        int n = x.length;
        if (n == 1)
            return new Complex[] {x[0]};
        Complex[]
            even = fft(IntStream.range(0, n / 2).mapToObj(k -> x[2 * k]).toArray(Complex[] ::new)),
            odd =
                fft(IntStream.range(0, n / 2).mapToObj(k -> x[2 * k + 1]).toArray(size -> new Complex[size])),
            y = new Complex[n];
        for (int k = 0; k < n / 2; k++) {
            double angle = -2 * k * Math.PI / n;
            Complex w = new Complex(Math.cos(angle), Math.sin(angle)).times(odd[k]);
            y[k] = even[k].plus(w);
            y[k + n / 2] = even[k].minus(w);
        }
        return y;
    }

    public static void main(String[] args) {
        for (Complex c : fft(DoubleStream.of(1, 1, 1, 1, 0, 0, 0, 0)
                     .mapToObj(d -> new Complex(d, 0))
                     .toArray(Complex[] ::new)))
            System.out.println(c);
    }
}
